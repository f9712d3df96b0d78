import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProfileFields } from '../../domain/profile/profile';
import { PROFILE_GROUPS, type ProfileGroup } from '../../domain/profile/profileForm';
import { useLocalization } from '../../hooks/useLocalization';
import { formatProfileValues } from '../../i18n/formatProfile';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { joinLabels } from '../ui/joinLabels';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';

/** These values are short enough to stand beside their label. */
const INLINE_FIELDS: (keyof ProfileFields)[] = [
  'fullName',
  'birthDate',
  'sex',
  'bloodGroup',
  'weightKg',
  'diagnosis',
  'diagnosisDate',
];

interface DetailRowProps {
  label: string;
  value: string | string[];
  isInline: boolean;
}

function DetailRow({ label, value, isInline }: DetailRowProps): ReactElement {
  const { text } = useLocalization();
  const isList = Array.isArray(value);
  const missingText = isList ? text.profile.noneRecorded : text.common.notSet;
  const valueText = isList ? value.join(', ') : value;

  function renderValue(): ReactNode {
    if (valueText === '') return <AppText color="onSurfaceVariant">{missingText}</AppText>;
    if (!isList)
      return (
        <AppText weight={isInline ? 'semiBold' : 'regular'} style={styles.value}>
          {value}
        </AppText>
      );
    return (
      <ChipGroup>
        {value.map((item, index) => (
          <Chip key={index} label={item} />
        ))}
      </ChipGroup>
    );
  }

  return (
    <View
      accessible
      role="group"
      aria-label={joinLabels(label, valueText || missingText)}
      style={[styles.row, isInline && styles.inlineRow]}
    >
      <AppText variant={isInline ? 'body' : 'caption'} color="onSurfaceVariant">
        {label}
      </AppText>
      {renderValue()}
    </View>
  );
}

interface ProfileDetailsProps {
  profile: ProfileFields;
  group: ProfileGroup;
  onEdit: () => void;
}

/** One group of the profile, read-only. */
export function ProfileDetails({ profile, group, onEdit }: ProfileDetailsProps): ReactElement {
  const localization = useLocalization();
  const { common, profile: labels } = localization.text;
  const values = formatProfileValues(localization, profile);
  const title = labels.groups[group];
  return (
    <>
      <SectionHeader
        title={title}
        action={{ label: common.edit, accessibilityLabel: labels.editGroup(title), onPress: onEdit }}
      />
      <RowGroup>
        {PROFILE_GROUPS[group].map((name) => (
          <DetailRow
            key={name}
            label={labels.fields[name]}
            value={values[name]}
            isInline={INLINE_FIELDS.includes(name)}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: 14, paddingVertical: SPACING.md },
  inlineRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  value: { maxWidth: '100%' },
});
