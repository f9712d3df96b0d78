import Plus from 'lucide-react-native/icons/plus';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { isProfileEmpty } from '../../domain/profile/profile';
import { PROFILE_GROUPS, type ProfileGroup } from '../../domain/profile/profileForm';
import { useProfileFields } from '../../hooks/profile/useProfile';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { QueryBoundary } from '../ui/QueryBoundary';
import { RowGroup } from '../ui/RowGroup';
import { ScreenBody } from '../ui/ScreenBody';
import { ProfileDetails } from './ProfileDetails';

const GROUPS = Object.keys(PROFILE_GROUPS) as ProfileGroup[];

export function ProfileSection(): ReactElement {
  const { profile: labels, emergency } = useLocalization().text;
  const navigation = useAppNavigation();
  const profileQuery = useProfileFields();

  return (
    <ScreenBody>
      <QueryBoundary query={profileQuery}>
        {(profile) =>
          isProfileEmpty(profile) ? (
            <EmptyState
              icon={UserRound}
              title={labels.emptyTitle}
              message={labels.emptyMessage}
              action={{ label: labels.add, icon: Plus, onPress: () => navigation.navigate('ProfileEditor') }}
            />
          ) : (
            <>
              <RowGroup>
                <ListRow
                  leading={<IconTile icon={ShieldPlus} color="error" />}
                  title={emergency.title}
                  subtitle={labels.cardSummary}
                  onPress={() => navigation.navigate('EmergencyCard')}
                />
              </RowGroup>
              {GROUPS.map((group) => (
                <ProfileDetails
                  key={group}
                  profile={profile}
                  group={group}
                  onEdit={() => navigation.navigate('ProfileEditor', { group })}
                />
              ))}
            </>
          )
        }
      </QueryBoundary>
    </ScreenBody>
  );
}
