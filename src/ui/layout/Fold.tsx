import { useState, type ReactElement, type ReactNode } from 'react';
import { ListRow } from './ListRow';
import { Column } from './Stack';

interface FoldProps {
  title: string;
  /** What is chosen inside, so that it need not be opened to be read. */
  note?: string;
  /** No padding or gaps, for rows that bring their own. */
  flush?: boolean;
  children: ReactNode;
}

/** A row of a flush `Section` that keeps what is rarely needed one tap away. */
export function Fold({ flush, children, ...words }: FoldProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow {...words} aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} />
      {isOpen && (flush ? children : <Column padded>{children}</Column>)}
    </>
  );
}
