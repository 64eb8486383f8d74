import type { TestCompany } from '@/tests/helpers/company';

/** Lists every operation of the served OpenAPI document, so that a generated test cannot miss a route. */
export async function listOperations({ anonymous }: Pick<TestCompany, 'anonymous'>) {
  const { paths } = await anonymous.get('/openapi.json');
  return Object.entries(paths).flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([lowerCaseMethod, operation]) => {
      const method = lowerCaseMethod.toUpperCase();
      return { ...operation, method, path, label: `${method} ${path}` };
    }),
  );
}
