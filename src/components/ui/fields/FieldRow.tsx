import type { ReactElement, ReactNode } from 'react';
import { TileRow } from '../TileRow';

/** Puts two short fields side by side, and stacks them under large text. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return <TileRow minTileWidth={130}>{children}</TileRow>;
}
