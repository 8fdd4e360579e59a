import { useMenu } from './useMenu';

interface Question {
  title: string;
  message?: string;
  /** The label of the option that says yes. */
  confirm: string;
  cancel?: string;
  destructive?: boolean;
}

export function useConfirm(): (question: Question) => Promise<boolean> {
  const ask = useMenu();
  return async ({ confirm, destructive = true, ...question }) =>
    (await ask({
      ...question,
      options: [{ value: true, label: confirm, destructive }],
    })) ?? false;
}
