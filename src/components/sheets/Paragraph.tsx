import { AppText, Heading } from '../shared/AppText';
import { Column } from '../shared/Flex';

/** A titled paragraph of an explanation sheet. */
export function Paragraph({ title, children }: { title: string; children: string | string[] }) {
  return (
    <Column gap="xxs">
      <Heading variant="body" weight="semibold">
        {title}
      </Heading>
      <AppText variant="small" color="secondaryText">
        {children}
      </AppText>
    </Column>
  );
}
