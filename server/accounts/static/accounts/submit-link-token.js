// Browsers do not send the URL fragment, so the token is posted in a form body.
const form = document.getElementById("link-form");
form.elements.token.value = window.location.hash.slice(1);
form.submit();
