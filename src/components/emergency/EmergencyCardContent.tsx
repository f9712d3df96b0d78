import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EmergencyCard } from '../../domain/emergency/emergencyCard';
import type { CardLanguage } from '../../hooks/emergency/useEmergencyCard';
import { useLocalization } from '../../hooks/useLocalization';
import { formatEmergencyCard } from '../../i18n/formatEmergencyCard';
import { LANGUAGE_OPTIONS } from '../../i18n/languageNames';
import { SPACING } from '../../theme/metrics';
import type { Theme } from '../../theme/themes';
import { useStyles } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { SegmentedControl } from '../ui/SegmentedControl';
import { EmergencyCardSection } from './EmergencyCardSection';

/** The card itself. It can dial, and leads to no other screen. */
export function EmergencyCardContent({
  card,
  localization,
  setLanguage,
}: CardLanguage & { card: EmergencyCard }): ReactElement {
  const styles = useStyles(createStyles);
  const { language: appLanguage } = useLocalization();
  const { language, text } = localization;
  const { diagnosis, diagnosisDetails, fullName, identityLines, sections } = formatEmergencyCard(
    localization,
    card,
  );

  return (
    <>
      <Card style={styles.alert}>
        <View style={styles.alertTitle}>
          <Icon icon={ShieldPlus} color="error" size={24} />
          <AppText variant="heading" color="error" isHeading style={styles.alertLabel}>
            {text.emergency.medicalAlert}
          </AppText>
        </View>
        {diagnosis !== '' && <AppText variant="title">{diagnosis}</AppText>}
        {diagnosisDetails !== '' && <AppText variant="bodyLarge">{diagnosisDetails}</AppText>}
        {(fullName !== '' || identityLines.length > 0) && (
          <View>
            {fullName !== '' && (
              <AppText variant="bodyLarge" weight="bold">
                {fullName}
              </AppText>
            )}
            {identityLines.map((line) => (
              <AppText key={line} variant="bodyLarge" color="onSurfaceVariant">
                {line}
              </AppText>
            ))}
          </View>
        )}
      </Card>
      <SegmentedControl
        role="radio"
        accessibilityLabel={text.emergency.language}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
      {language !== appLanguage && (
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {text.emergency.notTranslated}
        </AppText>
      )}
      {sections.map((section) => (
        <EmergencyCardSection key={section.id} section={section} formatCallLabel={text.care.contact.call} />
      ))}
    </>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    alert: { borderWidth: 2, borderColor: colors.error },
    alertTitle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    alertLabel: { flex: 1 },
  });
}
