document.getElementById("show-password").addEventListener("change", (event) => {
  for (const input of document.querySelectorAll(".field input")) {
    input.type = event.target.checked ? "text" : "password";
  }
});
