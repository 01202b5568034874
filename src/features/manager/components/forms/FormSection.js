import { Card, Column, IconTile, Row, Text } from '../../../../components';

export function FormSection({ title, icon, children }) {
  return (
    <Card>
      <Row>
        <IconTile icon={icon} size={36} />
        <Column isFlexible>
          <Text role="heading" variant="heading">
            {title}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
