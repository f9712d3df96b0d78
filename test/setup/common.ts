import { deleteTemporaryDirectories } from '../temporaryDirectory';
import { DEFAULT_TIME_ZONE, setTimeZone } from '../timeZone';

afterEach(() => setTimeZone(DEFAULT_TIME_ZONE));
afterAll(deleteTemporaryDirectories);
