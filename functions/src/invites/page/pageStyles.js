/** The app's theme tokens as CSS. They are repeated because only functions/ is deployed. */
export const PAGE_STYLES = `
  :root {
    color-scheme: light dark;
    --background: #fff; --inset: #f5f7fa; --border: #e5e7eb;
    --text: #111; --muted: #5f6368; --accent: #fc0;
  }
  @media (prefers-color-scheme: dark) {
    :root { --background: #000; --inset: #161616; --border: #ffffff1f; --text: #fff; --muted: #a0aab5; }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    display: flex; flex-direction: column; max-width: 420px; min-height: 100dvh;
    margin: auto; padding: 20px 16px; background: var(--background); color: var(--text);
    font: 16px/1.4 Outfit, system-ui, sans-serif; text-align: center; overflow-wrap: anywhere;
  }
  header { display: flex; align-items: center; justify-content: center; gap: 10px; font-size: 20px; font-weight: 800; }
  header svg { width: 34px; border-radius: 10px; background: var(--accent); fill: none; stroke: #111; stroke-width: 1.8; }
  main { display: grid; gap: 16px; margin: auto 0; padding: 24px 0 48px; }
  h1 { font-size: 26px; line-height: 1.2; }
  nav { display: flex; gap: 12px; }
  .muted { color: var(--muted); }
  .avatar {
    width: 72px; height: 72px; margin: auto; border-radius: 50%; object-fit: cover;
    outline: 2px solid var(--accent); outline-offset: 3px;
    background: #ffd966; color: #111; font-size: 26px; font-weight: 700; line-height: 72px;
  }
  .match {
    position: relative; isolation: isolate; overflow: hidden; padding: 20px; border-radius: 20px;
    background: linear-gradient(135deg, #17643a, #0a2e1b); color: #fff; text-align: left;
  }
  .match svg { position: absolute; inset: 0; z-index: -1; width: 100%; height: 100%; fill: none; stroke: #ffffff24; stroke-width: 1.5; }
  .label { color: var(--accent); font-size: 14px; font-weight: 700; }
  .time { font-size: clamp(22px, 7vw, 30px); font-weight: 800; }
  .capacity { display: inline-block; margin-top: 12px; padding: 4px 12px; border-radius: 99px; background: #0006; font-size: 14px; font-weight: 600; }
  .button {
    flex: 1; padding: 13px; border: 1px solid var(--border); border-radius: 14px;
    background: var(--inset); color: inherit; font-weight: 700; text-decoration: none;
  }
  .button:active { transform: scale(0.97); }
  .primary { border-color: var(--accent); background: var(--accent); color: #000; }
  .code { padding: 16px; border: 1px dashed var(--muted); border-radius: 20px; font-size: 14px; }
  .code strong { display: block; margin-top: 4px; font-size: 30px; letter-spacing: 3px; user-select: all; }
`;
