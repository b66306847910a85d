/** The `{method, path}` of each route under a router, so that a new one is never left out. */
export const routesOf = ({ stack = [] }) =>
  stack.flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).map((method) => ({
          method: method.toUpperCase(),
          path: route.path,
        }))
      : routesOf(handle),
  );
