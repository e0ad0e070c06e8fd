import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { commitFocusedField } from '../../components/fields/focusedField';
import { Button } from '../../components/shared/Button';
import { Row } from '../../components/shared/Flex';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { useLayout } from '../../hooks/useLayout';
import { useCappedAction } from '../../hooks/usePaywall';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { SavePlanSheet } from './SavePlanSheet';

export function ActionButtons() {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { isCompact } = useLayout();
  const openSaveSheet = useCappedAction('savedPlans', () => openSheet(<SavePlanSheet />));

  const actions = [
    {
      label: 'Year table',
      icon: 'list-outline',
      variant: 'secondary',
      onPress: () => navigation.navigate('YearTable'),
    },
    { label: 'Save', icon: 'bookmark-outline', variant: 'primary', onPress: openSaveSheet },
    {
      label: 'Share',
      icon: 'share-social-outline',
      variant: 'secondary',
      onPress: () => navigation.navigate('Share'),
    },
  ] as const;

  return (
    <Row wrap gap="xs">
      {actions.map(({ label, icon, variant, onPress }) => (
        <Button
          key={label}
          label={label}
          icon={isCompact ? undefined : icon}
          variant={variant}
          onPress={() => {
            commitFocusedField();
            onPress();
          }}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.xs },
});
