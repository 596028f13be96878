import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

/**
 * A component whose code loads when it is first drawn. Unlike React.lazy it tries again after a
 * failed load, and does not hold the result back for Suspense's 300 ms.
 */
export function lazily<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  fallback: ReactNode = null,
): (props: Props) => ReactNode {
  let loaded: ComponentType<Props> | undefined;

  return function Lazy(props: Props): ReactNode {
    const [{ Component, failure }, setOutcome] = useState<{
      Component?: ComponentType<Props>;
      failure?: unknown;
    }>({ Component: loaded });
    useEffect(() => {
      if (Component) return;
      load().then(
        component => setOutcome({ Component: (loaded = component) }),
        (error: unknown) => setOutcome({ failure: error }),
      );
    }, [Component]);

    if (failure) throw failure;
    return Component ? <Component {...props} /> : fallback;
  };
}
