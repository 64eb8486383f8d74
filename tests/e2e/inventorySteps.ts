export const MUG = { name: 'Speckled mug', sku: 'MUG-350', barcode: '5901234123457' };

export function getButton(scope, name: string) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, name: string) {
  return scope.getByRole('textbox', { name });
}

export function getGroup(scope, name: string) {
  return scope.getByRole('group', { name, exact: true });
}

export async function chooseMenuAction(page, menuName: string, actionName: string) {
  await getButton(page, menuName).click();
  await getButton(page.getByRole('dialog', { name: menuName }), actionName).click();
}
