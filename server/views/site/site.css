:root {
  color-scheme: light dark;
  --page: #f4f7fb;
  --card: #fff;
  --line: #d9e2ec;
  --hero: #173b6c;
  --ink: #1e293b;
  --soft: #5f6f85;
  --link: #173b6c;
  --price: #fffbf4;
  --bad: #b42318;
  --bad-wash: #fdecea;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0d1624;
    --card: #172437;
    --line: #2c3d55;
    --hero: #1d4278;
    --ink: #eaf0f8;
    --soft: #a3b2c7;
    --link: #a9c8f5;
    --price: #272319;
    --bad: #ffb4ab;
    --bad-wash: #3d1d1c;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
body {
  background: var(--page);
  color: var(--ink);
  font:
    16px/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
footer {
  max-width: 760px;
  margin: auto;
  padding: 16px;
}
footer {
  padding: 8px 20px 40px;
}
main,
form,
.card,
.units {
  display: grid;
  gap: 16px;
}
h1,
h2,
h3,
dt {
  hyphens: auto;
  hyphenate-limit-chars: 14;
}
h1 {
  font-size: clamp(22px, 7vw, 32px);
  line-height: 1.15;
}
h2 {
  font-size: clamp(18px, 5vw, 20px);
  line-height: 1.3;
}
h3 {
  font-size: 17px;
}
header,
.title {
  padding: 0 4px;
}
.home {
  display: block;
  padding: 11px 0;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
  color: var(--link);
  font-weight: 600;
  text-decoration: none;
}
.hero {
  padding: 36px 20px 28px;
  border-radius: 24px;
  background: var(--hero);
  color: #fff;
}
.hero p {
  margin-top: 12px;
  font-size: 18px;
}
.card {
  align-content: start;
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 24px;
  background: var(--card);
  box-shadow: 0 6px 18px #173b6c12;
}
.price {
  background: var(--price);
}
.units {
  grid-template-columns: repeat(auto-fill, minmax(min(300px, 100%), 1fr));
}
.photos {
  display: flex;
  gap: 8px;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
  border-radius: 14px;
}
.photos img {
  flex: none;
  width: 88%;
  aspect-ratio: 3 / 2;
  object-fit: cover;
  border-radius: 14px;
  scroll-snap-align: start;
}
.photos img:only-child {
  width: 100%;
}
.typed {
  white-space: pre-line;
}
.soft,
.offer p {
  color: var(--soft);
  font-size: 14px;
  font-weight: 400;
}
.offer,
.extra {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.offer b {
  display: block;
  color: var(--ink);
  font-size: 20px;
}
.offer {
  flex-wrap: wrap;
}
.offer p {
  flex-grow: 99;
}
.offer button {
  flex: 1 0 auto;
}
.fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(140px, 40%), 1fr));
  gap: 16px 12px;
}
.party {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
#offers {
  scroll-margin-top: 96px;
}
label {
  display: grid;
  align-content: start;
  gap: 6px;
  font-size: 15px;
  font-weight: 600;
}
input,
textarea,
button {
  min-height: 54px;
  padding: 12px;
  border: 1px solid var(--soft);
  border-radius: 18px;
  background: var(--card);
  color: inherit;
  font:
    16px system-ui,
    sans-serif;
}
label > input,
textarea {
  width: 100%;
}
[aria-invalid] {
  border-color: var(--bad);
}
.extra .soft {
  display: block;
}
.extra input {
  flex: none;
  width: 76px;
  text-align: center;
}
.extra [type='checkbox'] {
  width: 28px;
  margin-right: 8px;
  accent-color: var(--hero);
}
button {
  padding: 12px 24px;
  border: 0;
  background: #f28c28;
  color: #1e293b;
  font-weight: 700;
  cursor: pointer;
}
button:active {
  opacity: 0.8;
}
.quiet {
  border: 1px solid var(--line);
  background: var(--card);
  color: var(--link);
}
dl {
  display: grid;
  gap: 6px;
}
dl div {
  display: flex;
  justify-content: space-between;
  gap: 12px;
}
dd {
  flex: none;
  font-variant-numeric: tabular-nums;
}
.total {
  padding-top: 8px;
  border-top: 1px solid var(--line);
  font-size: 20px;
  font-weight: 700;
}
.error {
  color: var(--bad);
  font-weight: 400;
}
.notice {
  padding: 14px 16px;
  border-radius: 18px;
  background: var(--bad-wash);
  color: var(--bad);
}
.preview {
  padding: 8px 16px;
  background: #f28c28;
  color: #1e293b;
  font-weight: 600;
  text-align: center;
}
