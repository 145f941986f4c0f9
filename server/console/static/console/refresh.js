// Reloads the content of a page that has `data-refresh`, until the server omits that attribute.

const REFRESH_INTERVAL_MS = 5_000;
const REQUEST_TIMEOUT_MS = 10_000;

function getPage(root = document) {
  return root.getElementById("page");
}

function replacePage(nextPage) {
  const page = getPage();
  const focusedLink = page.querySelector("a:focus");
  page.replaceWith(nextPage);
  [...nextPage.querySelectorAll("a")]
    .find((link) => link.href === focusedLink?.href)
    ?.focus({ preventScroll: true });
}

async function refreshPage() {
  const response = await fetch(location.href, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (response.redirected) return location.assign(response.url);
  if (!response.ok) throw new Error(`The refresh returned status ${response.status}.`);
  const nextDocument = new DOMParser().parseFromString(await response.text(), "text/html");
  // Replacing a link between pointer down and pointer up would lose the click.
  if (!getPage().matches(":active")) replacePage(getPage(nextDocument));
}

while (getPage()?.hasAttribute("data-refresh")) {
  await new Promise((resolve) => setTimeout(resolve, REFRESH_INTERVAL_MS));
  if (document.hidden) continue;
  const errorNotice = document.getElementById("refresh-error");
  try {
    await refreshPage();
    errorNotice.hidden = true;
  } catch (error) {
    console.warn(error);
    errorNotice.hidden = false;
  }
}
