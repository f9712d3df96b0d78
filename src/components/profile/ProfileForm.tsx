import { yupResolver } from '@hookform/resolvers/yup';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ComponentType, ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { ProfileFields } from '../../domain/profile/profile';
import {
  createProfileFormSchema,
  PROFILE_GROUPS,
  toProfileFields,
  toProfileFormValues,
  type ProfileFormValues,
  type ProfileGroup,
} from '../../domain/profile/profileForm';
import { useSaveProfile } from '../../hooks/profile/useProfile';
import { useToday } from '../../hooks/useCurrentTime';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useLocalization } from '../../hooks/useLocalization';
import { useToast } from '../../hooks/useToast';
import { formatNumberError } from '../../i18n/formatNumberError';
import { FoldedSection } from '../ui/FoldedSection';
import { FormScreen } from '../ui/FormScreen';
import { EmergencyFields } from './EmergencyFields';
import {
  DiagnosisFields,
  IdentityFields,
  ReactionFields,
  type ProfileFieldsProps,
} from './profileFieldGroups';

const SECTIONS: { group: ProfileGroup; icon: LucideIcon; Fields: ComponentType<ProfileFieldsProps> }[] = [
  { group: 'identity', icon: UserRound, Fields: IdentityFields },
  { group: 'diagnosis', icon: ClipboardList, Fields: DiagnosisFields },
  { group: 'reactions', icon: TriangleAlert, Fields: ReactionFields },
  { group: 'emergency', icon: ShieldPlus, Fields: EmergencyFields },
];

interface ProfileFormProps {
  profile: ProfileFields;
  /** The only group that starts unfolded. Without it, all do. */
  expandedGroup: ProfileGroup | undefined;
}

export function ProfileForm({ profile, expandedGroup }: ProfileFormProps): ReactElement {
  const localization = useLocalization();
  const { text, locale } = localization;
  const { showToast } = useToast();
  const { showError } = useErrorToast();
  const saveMutation = useSaveProfile();
  const schema = createProfileFormSchema(locale, useToday(), {
    ...text.profile.errors,
    phoneErrors: text.care.phoneErrors,
    formatNumberError: (error) => formatNumberError(localization, error),
  });
  const { control, handleSubmit, setFocus, formState } = useForm<ProfileFormValues>({
    defaultValues: toProfileFormValues(profile, localization),
    resolver: yupResolver(schema),
  });
  const { errors, isDirty, isSubmitting } = formState;
  const { leaveScreen } = useDiscardGuard(isDirty);

  async function saveValues(values: ProfileFormValues): Promise<void> {
    await saveMutation.mutateAsync(toProfileFields(values, locale));
    showToast({ message: text.common.saved });
    leaveScreen();
  }

  return (
    <FormScreen
      title={text.profile.edit}
      isSaving={isSubmitting || saveMutation.isSuccess}
      onSave={() => void handleSubmit(saveValues)().catch(showError)}
    >
      {SECTIONS.map(({ group, icon, Fields }) => (
        <FoldedSection
          key={group}
          title={text.profile.groups[group]}
          icon={icon}
          isInitiallyExpanded={expandedGroup === undefined || expandedGroup === group}
          hasError={PROFILE_GROUPS[group].some((name) => name in errors)}
        >
          <Fields control={control} setFocus={setFocus} />
        </FoldedSection>
      ))}
    </FormScreen>
  );
}
