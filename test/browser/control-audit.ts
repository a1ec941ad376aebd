import { size } from '../../apps/phone/src/ui/tokens.ts';

const controlRoles = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'slider'];
const controlSelector = ['input', 'textarea', ...controlRoles.map((role) => `[role="${role}"]`)].join();

/** Describes each visible control that lacks a role, a label or a 44 pt target. */
export async function listControlDefects(page) {
  const controls = await page
    .locator(`${controlSelector}, [tabindex="0"]:not([role])`)
    .filter({ visible: true })
    .evaluateAll(
      (elements, selector) =>
        elements
          .filter((element) => !element.closest('[aria-hidden="true"]'))
          .map((element) => ({
            label: element.ariaLabel,
            text: element.textContent.slice(0, 40),
            hasRole: element.matches(selector),
            width: element.offsetWidth,
            height: element.offsetHeight,
          })),
      controlSelector,
    );

  return controls.flatMap(({ label, text, hasRole, width, height }) => {
    const defects = [];
    if (!hasRole) defects.push('has no role');
    if (!label) defects.push('has no label');
    if (Math.min(width, height) < size.touchTarget) defects.push(`is ${width}×${height} pt`);
    return defects.map((defect) => `"${label ?? text}" ${defect}`);
  });
}
