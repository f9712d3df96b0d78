import type { ReactElement } from 'react';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export function EmptySection({ message }: { message: string }): ReactElement {
  return (
    <Card>
      <AppText color="onSurfaceVariant">{message}</AppText>
    </Card>
  );
}
