import type { FastifyInstance } from 'fastify';

/** The routes that Fastify really serves, declared or not, read from the tree that it prints. */
export function routesOf(app: FastifyInstance) {
  const branches: string[] = [];
  const routes: string[] = [];
  for (const line of app.printRoutes().split('\n')) {
    const [, indent, part, methods] = /^([│├└─ ]+)(.*?)(?: \(([A-Z, ]+)\))?$/.exec(line) ?? [];
    if (!indent) continue;
    branches.splice(indent.length / 4 - 1, Infinity, part!.replace('(empty root node)', ''));
    // A parameter that two routes name differently is printed as ":id|:key".
    const path = branches.join('').replace(/:[\w|:]+/g, ':');
    for (const method of methods?.split(', ') ?? []) routes.push(`${method} ${path}`);
  }
  return routes.filter((route) => !route.startsWith('HEAD')).sort();
}
