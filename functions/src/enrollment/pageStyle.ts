/** The stylesheet of the enrollment pages. Its colours are those of `LOOK.md`. */
export const PAGE_STYLE = `
:root {
  color-scheme: light dark;
  --primary: #1a73e8; --on-primary: #fff; --background: #f8f9fa; --card: #fff;
  --text: #202124; --secondary: #5f6368; --border: #80868b;
  --blue: #1967d2; --blue-tint: #e8f0fe; --green: #137333; --green-tint: #e6f4ea;
  --amber: #9a5200; --amber-tint: #fef7e0; --red: #c5221f;
}
@media (prefers-color-scheme: dark) {
  :root {
    --primary: #8ab4f8; --on-primary: #202124; --background: #202124; --card: #303134;
    --text: #e8eaed; --secondary: #bdc1c6; --border: #80868b;
    --blue: #adc8ff; --blue-tint: #2b3a55; --green: #81c995; --green-tint: #243b2c;
    --amber: #fdd663; --amber-tint: #43391b; --red: #f28b82;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  min-height: 100vh; color: var(--text); overflow-wrap: anywhere;
  background: linear-gradient(var(--blue-tint), var(--background) 280px) no-repeat var(--background);
  font: 1rem/1.5 Inter, system-ui, -apple-system, Roboto, sans-serif;
}
main { display: grid; gap: 16px; max-width: 480px; margin: 0 auto; padding: 32px 16px; }
header { padding: 0 8px 8px; }
h1 { font-size: 1.75rem; line-height: 1.2; letter-spacing: -0.02em; margin: 4px 0 8px; }
p { color: var(--secondary); }
.eyebrow { color: var(--blue); font-weight: 600; }
.card {
  display: grid; gap: 16px; padding: 24px 16px; border-radius: 16px;
  background: var(--card); box-shadow: 0 1px 3px rgb(0 0 0 / 0.12);
}
label { display: block; margin-bottom: 4px; font-size: 0.875rem; font-weight: 600; }
input {
  width: 100%; min-height: 48px; padding: 0 12px; border: 1px solid var(--border);
  border-radius: 8px; background: transparent; color: inherit; font: inherit;
}
input::placeholder { color: var(--secondary); }
input:focus { outline: 2px solid var(--primary); outline-offset: -1px; }
input[aria-invalid='true'] { border-color: var(--red); outline-color: var(--red); }
.hint, .error { margin-top: 4px; font-size: 0.875rem; }
.error { color: var(--red); font-weight: 500; }
.notice { padding: 12px 16px; border-radius: 12px; background: var(--amber-tint); color: var(--amber); }
button {
  min-height: 52px; margin-top: 8px; border: 0; border-radius: 12px; cursor: pointer;
  background: var(--primary); color: var(--on-primary); font: inherit; font-weight: 600;
}
button:active { opacity: 0.85; transform: scale(0.98); }
footer { padding: 0 8px; text-align: center; font-size: 0.875rem; }
footer a { display: inline-block; padding: 12px; color: var(--blue); font-weight: 600; text-decoration: none; }
.result { justify-items: center; gap: 8px; margin-top: 12vh; padding: 32px 24px; text-align: center; }
.result h1 { font-size: 1.5rem; margin: 8px 0 0; }
.icon { width: 72px; height: 72px; padding: 18px; border-radius: 50%; fill: none; stroke-width: 2.5; stroke-linecap: round; stroke-linejoin: round; }
.icon.success { background: var(--green-tint); stroke: var(--green); }
.icon.paused { background: var(--amber-tint); stroke: var(--amber); }
`;
