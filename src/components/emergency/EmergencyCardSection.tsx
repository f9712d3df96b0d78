import type { LucideIcon } from 'lucide-react-native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Phone from 'lucide-react-native/icons/phone';
import Pill from 'lucide-react-native/icons/pill';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../domain/text/joinDetails';
import { useContactActions } from '../../hooks/care/useContactActions';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { type CardEntry, type CardSection, type CardSectionId } from '../../i18n/formatEmergencyCard';
import { MIN_ROW_HEIGHT, SPACING } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { joinLabels } from '../ui/joinLabels';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { Touchable } from '../ui/Touchable';

interface RowIcon {
  icon: LucideIcon;
  color?: ColorToken;
}

/** These sections have a row for each entry. The others are one paragraph. */
const ROW_ICONS: Partial<Record<CardSectionId, RowIcon>> = {
  rescueMedicines: { icon: ShieldPlus, color: 'error' },
  emergencyContacts: { icon: UserRound },
  doctors: { icon: Stethoscope, color: 'appointment' },
  currentMedicines: { icon: Pill },
  baselineTryptase: { icon: FlaskConical, color: 'appointment' },
};

interface EntryRowProps {
  entry: CardEntry;
  rowIcon: RowIcon;
  formatCallLabel: (name: string) => string;
}

/** Larger than a `ListRow`, because a helper reads it at arm's length. */
function EntryRow({ entry, rowIcon, formatCallLabel }: EntryRowProps): ReactElement {
  const { dialPhone } = useContactActions();
  const hasLargeText = useHasLargeText();
  const { title, detail, note, isExpired, phone } = entry;
  const sentence = joinLabels(title, detail, note);
  const content = (
    <>
      {!hasLargeText && <IconTile {...rowIcon} />}
      <View style={styles.texts}>
        <AppText variant="bodyLarge" weight="semiBold">
          {title}
        </AppText>
        {detail ? (
          <AppText color={isExpired ? 'error' : 'onSurface'} weight={isExpired ? 'bold' : 'regular'}>
            {detail}
          </AppText>
        ) : null}
        {note ? <AppText color="onSurfaceVariant">{note}</AppText> : null}
      </View>
    </>
  );

  if (phone === undefined)
    return (
      <View accessible role="group" aria-label={sentence} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable aria-label={formatCallLabel(sentence)} onPress={() => dialPhone(phone)} style={styles.row}>
      {content}
      <Icon icon={Phone} color="primaryText" size={24} />
    </Touchable>
  );
}

export function EmergencyCardSection({
  section: { id, title, entries },
  formatCallLabel,
}: Pick<EntryRowProps, 'formatCallLabel'> & { section: CardSection }): ReactElement {
  const rowIcon = ROW_ICONS[id];
  return (
    <>
      <SectionHeader title={title} />
      {rowIcon ? (
        <RowGroup>
          {entries.map((entry, index) => (
            <EntryRow key={index} entry={entry} rowIcon={rowIcon} formatCallLabel={formatCallLabel} />
          ))}
        </RowGroup>
      ) : (
        <Card>
          <AppText variant="bodyLarge" weight={id === 'emergencyNotes' ? 'regular' : 'semiBold'}>
            {joinDetails(...entries.map((entry) => entry.title))}
          </AppText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
