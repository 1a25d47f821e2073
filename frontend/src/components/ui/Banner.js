import { Children } from 'react';
import { layout, useTheme } from '../../styles/theme';
import { RADIUS } from '../../styles/tokens';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Type } from './Type';

/** A tinted message that screen readers announce. Children are its buttons. */
export function Banner({ tone = 'info', icon = tone, title, detail, children }) {
  const { colors } = useTheme();
  const ground = {
    backgroundColor: colors[`${tone}Soft`],
    borderRadius: RADIUS.control,
    paddingHorizontal: 12,
    paddingVertical: 8,
  };
  return (
    <Row wrap gap={0.7} role="alert" aria-live="polite" style={ground}>
      <Icon name={icon} color={tone} />
      <Stack gap={0} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 200 }}>
        <Type variant="strong" color={tone}>
          {title}
        </Type>
        {detail ? <Type variant="small">{detail}</Type> : null}
      </Stack>
      {Children.toArray(children).length > 0 && (
        <Row wrap gap={0.7} style={layout.shrink}>
          {children}
        </Row>
      )}
    </Row>
  );
}

/** A banner for an error message that may be null. */
export const Problem = ({ message }) => (message ? <Banner tone="danger" title={message} /> : null);
