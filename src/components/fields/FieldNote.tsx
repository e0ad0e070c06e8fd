import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ColorName } from '../../theme/colors';
import { Caption } from '../shared/AppText';
import { Row } from '../shared/Flex';
import { Icon } from '../shared/Icon';

/** A clamp note or an error below a field. A screen reader speaks it once. */
export function FieldNote({ message, color }: { message: string; color: ColorName }) {
  useAnnouncement(message);
  return (
    <Row gap="xxs" style={{ width: '100%' }}>
      <Icon name="alert-circle-outline" size={16} color={color} />
      <Caption color={color}>{message}</Caption>
    </Row>
  );
}
