import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

/** Something that the editor does. It runs once however often it is clicked, then all lists reload. */
export function useAction<Input = void, Result = unknown>(
  perform: (input: Input) => Promise<Result>,
  onDone?: (result: Result) => void,
) {
  const queries = useQueryClient();
  // A second click can arrive before the render that disables the button.
  const running = useRef(false);
  const { mutate, isPending, error, data, reset } = useMutation({
    mutationFn: perform,
    onSuccess: result => {
      onDone?.(result);
      void queries.invalidateQueries({ queryKey: ['published'] });
    },
    onSettled: () => {
      running.current = false;
    },
  });
  const run = (input: Input) => {
    if (running.current) return;
    running.current = true;
    mutate(input);
  };
  return { run, busy: isPending, error, result: data, reset };
}
