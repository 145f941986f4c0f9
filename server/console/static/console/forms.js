function guardForm(form) {
  const submitButton = form.querySelector("button.primary");
  let hasUnsavedInput = false;
  form.addEventListener("input", () => {
    hasUnsavedInput = true;
  });
  form.addEventListener("submit", () => {
    hasUnsavedInput = false;
    submitButton.disabled = true;
    // The user may stop the navigation. The server ignores a repeated submission.
    setTimeout(() => submitButton.removeAttribute("disabled"), 5_000);
  });
  addEventListener("beforeunload", (event) => {
    if (hasUnsavedInput) event.preventDefault();
  });
  form.querySelector("[aria-invalid]")?.focus();
}

async function copyValue(button) {
  const input = document.getElementById(button.dataset.copy);
  input.select();
  try {
    await navigator.clipboard.writeText(input.value);
    button.textContent = "Copied";
  } catch {
    button.textContent = "Press Ctrl+C to copy";
  }
}

document.querySelectorAll("#record-form").forEach(guardForm);
for (const select of document.querySelectorAll("[data-submit-on-change]")) {
  select.addEventListener("change", () => select.form.requestSubmit());
}
for (const button of document.querySelectorAll("[data-copy]")) {
  button.addEventListener("click", () => copyValue(button));
}
