import { useEffect } from 'react';
import {
  useWatch,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useAction, type Action } from '../util/hooks/useAction';

/** As `useAction`, for a form's checked values. A failure goes away once the form is changed. */
export function useSubmit<Values extends FieldValues, Output>(
  { control, handleSubmit }: UseFormReturn<Values, unknown, Output>,
  work: (values: Output) => Promise<unknown>,
): Action<[]> {
  const { dismiss, ...action } = useAction(() => handleSubmit(work)());
  const typed = JSON.stringify(useWatch({ control }));
  useEffect(dismiss, [dismiss, typed]);
  return action;
}
