import { Children, type ReactNode } from 'react';

import { Column, Row } from '@/src/components/atoms/Stack';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';

/** Buttons with `grow`, side by side. With large text each gets its own line. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const isTextLarge = useIsTextLarge();
  return isTextLarge ? (
    <Column gap="xs">
      {Children.map(children, (child) => child && <Row>{child}</Row>)}
    </Column>
  ) : (
    <Row gap="xs" align="stretch">
      {children}
    </Row>
  );
}
