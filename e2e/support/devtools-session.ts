const sessionsByPage = new WeakMap();

/** Returns the page's one DevTools session, because a second one resets the safe area override. */
export function getDevToolsSession(page) {
  if (!sessionsByPage.has(page)) {
    sessionsByPage.set(page, page.context().newCDPSession(page));
  }
  return sessionsByPage.get(page);
}
