import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from '../../../test/renderApp';

it('limits the swipe back to the edge of the screen', async () => {
  await renderApp();

  const [stackScreen] = screen.container.queryAll(({ props }) => 'fullScreenSwipeEnabled' in props);

  expect(String(stackScreen?.props.fullScreenSwipeEnabled)).toBe('false');
});

it('gives the tab bar the role that the screen reader of the platform announces', async () => {
  await renderApp();

  const { role, accessibilityRole } = screen.getByRole('tab', { name: 'Journal' }).parent!.props;

  expect(role ?? accessibilityRole).toBe(Platform.OS === 'ios' ? 'tabbar' : 'tablist');
});
