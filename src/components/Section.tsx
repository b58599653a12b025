import type { ReactElement, ReactNode } from 'react';

import { space } from '@/config/spacing';
import { useLayout } from '@/hooks/useLayout';

import { Card } from './Card';
import { arrange, Row } from './Row';
import { Text } from './Text';

interface Props {
  title: string;
  /** A small picture before the title. */
  mark?: ReactNode;
  testID?: string;
  children: ReactNode;
}

/** A titled card in a list of them. */
export function Section({ title, mark, testID, children }: Props): ReactElement {
  const { scale } = useLayout();
  return (
    <Card testID={testID} style={{ gap: space.md * scale, padding: space.lg * scale }}>
      <Row>
        {mark}
        <Text role="heading" variant="heading" style={arrange.fill}>
          {title}
        </Text>
      </Row>
      {children}
    </Card>
  );
}
