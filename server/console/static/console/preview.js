// Posts the fields in `data-preview-fields` to the server, which answers with a map or an error.

const DEBOUNCE_MS = 300;

const form = document.getElementById("record-form");
const preview = document.querySelector("[data-preview-url]");
const inputs = preview.dataset.previewFields
  .split(" ")
  .flatMap((name) => form.elements[name] ?? []);
const placeholderHtml = preview.innerHTML;
let debounceTimer;
let latestRequestNumber = 0;

async function fetchPreviewHtml() {
  if (inputs.every((input) => !input.value)) return placeholderHtml;
  try {
    const response = await fetch(preview.dataset.previewUrl, {
      method: "POST",
      body: new FormData(form),
      redirect: "error",
    });
    if (response.ok) return await response.text();
  } catch (error) {
    console.warn(error);
  }
  return document.getElementById("preview-error").innerHTML;
}

async function updatePreview() {
  const requestNumber = ++latestRequestNumber;
  preview.ariaBusy = "true";
  const html = await fetchPreviewHtml();
  if (requestNumber !== latestRequestNumber) return;
  preview.innerHTML = html;
  preview.ariaBusy = "false";
}

function handleInput({ target }) {
  // The server prefers a file to text, so new text has to clear the file.
  for (const input of inputs) {
    if (input !== target && input.type === "file") input.value = "";
  }
  clearTimeout(debounceTimer);
  debounceTimer = setTimeout(updatePreview, DEBOUNCE_MS);
}

inputs.forEach((input) => input.addEventListener("input", handleInput));
await updatePreview();
