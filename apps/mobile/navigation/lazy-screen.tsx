import {
  useEffect,
  useState,
  type ComponentType,
  type FunctionComponent,
  type ReactNode,
} from 'react';
import { FailureView, LoadingView } from '@/components/ui/StatusViews';
import { CallFailure } from '@/lib/failure';

const loaders: (() => Promise<unknown>)[] = [];

/** A screen whose code the browser fetches apart. Unlike with `lazy`, a failed fetch can be retried. */
export function lazyScreen<Props extends object>(
  importScreen: () => Promise<ComponentType<Props>>,
): FunctionComponent<Props> {
  let loaded: ComponentType<Props> | undefined;
  const load = async (): Promise<ComponentType<Props>> => (loaded ??= await importScreen());
  loaders.push(load);

  return function LazyScreen(props: Props): ReactNode {
    const [{ Screen, hasFailed }, setState] = useState({ Screen: loaded, hasFailed: false });
    useEffect(() => {
      if (Screen || hasFailed) return;
      load().then(
        (component) => setState({ Screen: component, hasFailed: false }),
        () => setState({ Screen: undefined, hasFailed: true }),
      );
    }, [Screen, hasFailed]);
    if (Screen) return <Screen {...props} />;
    if (!hasFailed) return <LoadingView />;
    return (
      <FailureView
        error={new CallFailure('offline')}
        onRetry={() => setState({ Screen: undefined, hasFailed: false })}
      />
    );
  };
}

/** Fetches the remaining screens one by one, so that they open at once, and also offline. */
export async function preloadScreens(): Promise<void> {
  for (const load of loaders) await load().catch(() => undefined);
}
