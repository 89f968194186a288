// The values of LOOK.md, for a page that runs no script.
export const FONT_FILES = {
  'serif.ttf': '@expo-google-fonts/dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf',
  'sans.ttf': '@expo-google-fonts/instrument-sans/400Regular/InstrumentSans_400Regular.ttf',
};

export const STYLE = `
@font-face { font-family: Heading; src: url(/portal/fonts/serif.ttf); font-display: swap }
@font-face { font-family: Body; src: url(/portal/fonts/sans.ttf); font-display: swap }
:root { --page: #F5F5FA; --card: #FFFFFF; --text: #1A1A1E; --grey: #636368; --good: #17704A; --bad: #BE2B2B; --info: #1F62B8 }
@media screen and (prefers-color-scheme: dark) {
  :root { color-scheme: dark; --page: #0A0A0C; --card: #1E1E26; --text: #F0ECE4; --grey: #9C98A6; --good: #7DD3A8; --bad: #F27878; --info: #5D9CEC }
}
* { box-sizing: border-box; margin: 0 }
body { background: var(--page); color: var(--text); font: 1rem/1.45 Body, system-ui, sans-serif; overflow-wrap: anywhere }
main { display: grid; gap: 16px; max-width: 720px; margin: auto; padding: 32px 16px }
h1, h2 { font: 400 2rem/1.2 Heading, Georgia, serif }
h2 { font-size: 1.25rem }
section, form { display: grid; gap: 12px }
section { background: var(--card); border-radius: 20px; padding: 20px }
a { color: var(--good) }
small { display: block; color: var(--grey); font-size: .875rem }
.pair { display: flex; justify-content: space-between; gap: 16px; break-inside: avoid }
.pair > :last-child { flex: none; max-width: 60%; text-align: right; font-variant-numeric: tabular-nums }
.total { border-top: 1px solid color-mix(in srgb, var(--grey) 30%, transparent); padding-top: 12px; font-size: 1.125rem; font-weight: 700 }
.grey { color: var(--grey) } .good { color: var(--good) } .bad { color: var(--bad) } .info { color: var(--info) }
input, textarea, button { width: 100%; min-height: 52px; padding: 12px 16px; font: inherit }
input, textarea { border: 1px solid var(--grey); border-radius: 20px; background: none; color: inherit }
button { border: 0; border-radius: 26px; background: #7DD3A8; color: #0A0A0C; font-weight: 700; cursor: pointer }
button.bad { border: 1px solid; background: none; color: var(--bad) }
button:active, summary:active { opacity: .7 }
summary { padding: 12px 0; color: var(--grey); cursor: pointer }
@media print {
  body { background: none }
  section { padding: 12px 0 }
  .answer { display: none }
}`;
