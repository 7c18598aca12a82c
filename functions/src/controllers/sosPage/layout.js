const STYLES = `
:root {
  color-scheme: dark light;
  --background: #000; --surface: #1a1a1a; --outline: #333;
  --text: #fff; --secondary: #b0b0b0; --error: #ff8a93;
}
@media (prefers-color-scheme: light) {
  :root {
    --background: #f0f1f3; --surface: #fff; --outline: #dee2e6;
    --text: #1a1a1a; --secondary: #5f6368; --error: #b02a37;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--background); color: var(--text); text-align: center;
  font: 16px/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif;
  overflow-wrap: anywhere; text-wrap: balance;
}
main, form, .card { display: grid; gap: 12px; }
main {
  align-content: center; max-width: 420px; min-height: 100dvh;
  margin: auto; padding: 16px;
}
h1 { font-size: clamp(20px, 3.5vh, 28px); line-height: 1.2; }
p, summary, footer { color: var(--secondary); }
label { margin-top: 8px; font-size: 14px; font-weight: 600; }
footer { padding-top: 16px; font-size: 13px; }
summary {
  display: block; padding: 13px; cursor: pointer;
  text-decoration: underline; text-underline-offset: 4px;
}
summary::-webkit-details-marker { display: none; }
.primary { --fill: 0, 102, 204; }
.success { --fill: 46, 125, 50; }
.danger { --fill: 220, 53, 69; }
.neutral { --fill: 84, 110, 122; }
.emblem {
  display: grid; place-items: center; width: 3.4em; height: 3.4em;
  margin: 1.2em auto 1.4em; border-radius: 50%; color: #fff;
  font-size: clamp(15px, 6vh - 20px, 26px); font-weight: 700;
  background: rgb(var(--fill));
  box-shadow: 0 0 0 .6em rgba(var(--fill), .3), 0 0 0 1.2em rgba(var(--fill), .15);
}
.emblem svg {
  width: 55%; fill: none; stroke: currentColor; stroke-width: 3;
  stroke-linecap: round; stroke-linejoin: round;
}
.card, input {
  border: 1px solid var(--outline); border-radius: 16px;
  background: var(--surface); padding: 16px;
}
.card { gap: 4px; }
input {
  width: 100%; color: inherit; font: inherit; font-size: 28px;
  letter-spacing: 8px; text-indent: 8px; text-align: center;
}
.button {
  display: block; width: 100%; padding: 16px; border: 0; border-radius: 16px;
  background: rgb(var(--fill)); color: #fff; font: inherit; font-weight: 600;
  text-decoration: none; cursor: pointer;
}
.button:active { opacity: .75; }
.error { color: var(--error); }
input[aria-invalid="true"] { border-color: var(--error); }
`;

/** title and content are HTML. tone is `primary`, `success`, `danger` or `neutral`. */
export const renderLayout = ({
  title,
  content,
  tone,
  emblem = 'SOS',
  isLive = false,
}) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${isLive ? '<meta http-equiv="refresh" content="30">' : ''}
<title>Earshot SOS</title>
<style>${STYLES}</style>
</head>
<body>
<main>
<div class="emblem ${tone}" aria-hidden="true">${emblem}</div>
<h1>${title}</h1>
${content}
<footer>Earshot alerts aren’t guaranteed and don’t replace emergency services.</footer>
</main>
</body>
</html>`;
