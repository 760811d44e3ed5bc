/** The one selection that a wheel or a grid shares with its lists. Selecting the same thing again clears it. */
import { createContext, type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { type Selected, selectionKey } from '@/core/wheel/selection';

import { useRequired } from './required';
import { useServices } from './services';

interface SelectionState {
  selection: Selected | null;
  isSelected(candidate: Selected): boolean;
  toggle(candidate: Selected | null): void;
}

const SelectionContext = createContext<SelectionState | null>(null);

export function SelectionProvider({
  initial,
  children,
}: {
  initial?: Selected;
  children: ReactNode;
}): ReactElement {
  const { vibrate } = useServices();
  const [selection, setSelection] = useState(initial ?? null);
  const state = useMemo((): SelectionState => {
    const key = selectionKey(selection);
    const isSelected = (candidate: Selected | null): boolean => selectionKey(candidate) === key;
    return {
      selection,
      isSelected,
      toggle(candidate) {
        if (candidate) vibrate('choice');
        setSelection(isSelected(candidate) ? null : candidate);
      },
    };
  }, [selection, vibrate]);
  return <SelectionContext value={state}>{children}</SelectionContext>;
}

export function useSelection(): SelectionState {
  return useRequired(SelectionContext);
}
