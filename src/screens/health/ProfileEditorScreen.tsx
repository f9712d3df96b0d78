import type { ReactElement } from 'react';
import { ProfileForm } from '../../components/profile/ProfileForm';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { StackScreen } from '../../components/ui/StackScreen';
import { useProfileFields } from '../../hooks/profile/useProfile';
import { useLocalization } from '../../hooks/useLocalization';
import type { StackRouteProps } from '../../navigation/routes';

export function ProfileEditorScreen({ route }: StackRouteProps<'ProfileEditor'>): ReactElement {
  const { text } = useLocalization();
  const profileQuery = useProfileFields();
  if (profileQuery.data)
    return <ProfileForm profile={profileQuery.data} expandedGroup={route.params?.group} />;
  return (
    <StackScreen title={text.profile.edit} leading="close">
      <QueryBoundary query={profileQuery}>{() => null}</QueryBoundary>
    </StackScreen>
  );
}
