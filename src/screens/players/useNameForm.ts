import { useState } from 'react';

import { useFarmDispatch } from '@/hooks/useStore';
import type { NameProblem, NameResult } from '@/rules/names';
import type { Command } from '@/store/command';

interface NameForm {
  field: { value: string; problem: NameProblem | undefined; onChangeText: (text: string) => void };
  submit: () => Promise<void>;
}

/** A refused name stays as typed, with the cause beside it. */
export function useNameForm(
  initial: string,
  save: (typed: string) => Command<NameResult>,
  onSaved?: () => void,
): NameForm {
  const dispatch = useFarmDispatch();
  const [value, setValue] = useState(initial);
  const [problem, setProblem] = useState<NameProblem>();

  function onChangeText(text: string): void {
    setValue(text);
    setProblem(undefined);
  }

  async function submit(): Promise<void> {
    const result = await dispatch(save(value));
    if (result?.ok) onSaved?.();
    else setProblem(result?.problem);
  }

  return { field: { value, problem, onChangeText }, submit };
}
