import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Loading } from '~/lib/query';
import { Column } from '../layout';
import { Notice } from '../notice';
import { Skeleton } from '../skeleton';

interface Props<Data> {
  from: Loading<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton, then the data, or the failure with a way to try again. */
export function Loaded<Data>({
  from,
  skeleton = <Skeleton />,
  children,
}: Props<Data>): ReactElement {
  const { t } = useTranslation();
  if (from.data !== undefined) return <>{children(from.data)}</>;
  if (!from.error) return <>{skeleton}</>;
  return (
    <Column padded>
      <Notice
        tone="error"
        message={from.error}
        action={{ label: t('Try again'), onPress: from.reload }}
      />
    </Column>
  );
}
