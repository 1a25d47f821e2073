import { ActivityIndicator } from 'react-native';
import { layout, useTheme } from '../../styles/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Type } from './Type';

/** Says why there is nothing here, and what to do next. Children are its buttons. */
export function EmptyState({ icon, busy, title, detail, children }) {
  const { colors } = useTheme();
  return (
    <Card style={[layout.centred, { paddingVertical: 32 }]}>
      {busy ? (
        <ActivityIndicator size="large" color={colors.info} aria-label="Working" />
      ) : (
        <Icon name={icon} size={44} color="info" />
      )}
      <Type variant="heading" centre aria-live="polite">
        {title}
      </Type>
      {detail ? (
        <Type color="muted" centre>
          {detail}
        </Type>
      ) : null}
      {children ? (
        <Row wrap justify="center">
          {children}
        </Row>
      ) : null}
    </Card>
  );
}
