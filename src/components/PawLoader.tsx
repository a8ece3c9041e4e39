import { type ColorName, sizes } from '@/theme';

import { Icon } from './Icon';
import { Pulse } from './Pulse';
import { Row } from './Stack';

const PAW_DELAYS_MS = [0, 220, 440];

export function PawLoader({ color = 'primary' }: { color?: ColorName }) {
  return (
    <Row aria-hidden gap="sm">
      {PAW_DELAYS_MS.map((delayMs) => (
        <Pulse key={delayMs} delayMs={delayMs}>
          <Icon name="paw" color={color} size={sizes.icon} />
        </Pulse>
      ))}
    </Row>
  );
}
