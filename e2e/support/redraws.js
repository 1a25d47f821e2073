// Watches React's commits through the hook that its developer tools use.

function installHook() {
  const PERFORMED_WORK = 1;
  const testIdOf = (fiber) => (fiber.stateNode instanceof Element ? fiber.stateNode.dataset.testid : undefined);
  const above = (fiber) => fiber && (testIdOf(fiber) ?? above(fiber.return));
  const below = (fiber) => fiber && (fiber.stateNode instanceof Element ? above(fiber) : below(fiber.child));

  function visit(fiber) {
    if (fiber.flags & PERFORMED_WORK) window.redrawn?.add(below(fiber) ?? 'something else');
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) visit(child);
  }
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_, root) => visit(root.current),
  };
}

/** Reloads a board, and returns the test ids of the elements in which any component redrew during `work`. */
export async function redrawnDuring(page, work) {
  await page.addInitScript(installHook);
  await page.reload();
  await page.getByText(/^(Live|Sharing)$/).waitFor();
  await page.waitForLoadState('networkidle');
  await page.evaluate(() => void (window.redrawn = new Set()));
  await work();
  return page.evaluate(() => [...window.redrawn]);
}
