/* The app's design tokens (lib/theme). */
:root {
  color-scheme: light dark;
  --background: #f4f6f8;
  --surface: #fff;
  --border: #dde4ed;
  --text: #182334;
  --text-secondary: #566479;
  --primary: #2457b3;
  --on-primary: #fff;
  --primary-container: #e4edfb;
  --violet-tint: #ebe3fd;
  --on-violet-tint: #44209e;
  --teal-tint: #d2f6ee;
  --on-teal-tint: #05564a;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d131e;
    --surface: #172031;
    --border: #2b3850;
    --text: #f1f4f9;
    --text-secondary: #a5b2c6;
    --primary: #8fb6ff;
    --on-primary: #0d1b36;
    --primary-container: #1f3359;
    --violet-tint: #2c2456;
    --on-violet-tint: #d9ccff;
    --teal-tint: #113b3c;
    --on-teal-tint: #9df0df;
  }
}

* {
  box-sizing: border-box;
}

body {
  max-width: 44rem;
  margin: 0 auto;
  padding: 0 1rem 2rem;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.55 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
h3 {
  margin: 0 0 0.5rem;
  font-weight: 800;
  line-height: 1.15;
  letter-spacing: -0.01em;
}

h1 {
  font-size: 2rem;
}

h2 {
  font-size: 1.375rem;
}

h3 {
  margin-top: 1.5rem;
  font-size: 1.0625rem;
}

p,
ol,
ul {
  margin: 0.75rem 0 0;
}

ol,
ul {
  padding-left: 1.4rem;
}

li + li {
  margin-top: 0.5rem;
}

li::marker {
  color: var(--primary);
  font-weight: 800;
}

a {
  color: var(--primary);
  font-weight: 600;
}

section {
  margin-top: 1rem;
  padding: 1.25rem 1rem;
  border: 1px solid var(--border);
  border-radius: 1.25rem;
  background: var(--surface);
  scroll-margin-top: 1rem;
}

.brand {
  display: inline-flex;
  gap: 0.625rem;
  align-items: center;
  margin: 0.75rem 0;
  min-height: 44px;
  color: var(--text);
  font-size: 1.25rem;
  font-weight: 800;
  text-decoration: none;
}

.brand img {
  border-radius: 0.5rem;
}

.lead,
figcaption,
footer {
  color: var(--text-secondary);
}

.overline {
  margin: 0 0 0.25rem;
  color: var(--primary);
  font-size: 0.75rem;
  font-weight: 800;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.links {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  margin-top: 1rem;
}

.links a {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding: 0 1rem;
  border-radius: 22px;
  background: var(--primary-container);
  text-decoration: none;
}

.button {
  display: block;
  margin-top: 1rem;
  padding: 0.85rem 1rem;
  border-radius: 0.875rem;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.invite-code {
  margin: 0;
  font: 800 2.25rem/1.3 ui-monospace, monospace;
  letter-spacing: 0.12em;
  user-select: all;
}

.tip {
  margin-top: 1rem;
  padding: 0.75rem 1rem;
  border-radius: 0.75rem;
  background: var(--primary-container);
}

figure {
  margin: 1.25rem auto;
  max-width: 24rem;
}

figure img {
  display: block;
  width: min(100%, 17rem);
  height: auto;
  margin: 0 auto;
  border: 1px solid var(--border);
  border-radius: 1.5rem;
}

figcaption {
  margin-top: 0.5rem;
  font-size: 0.875rem;
  text-align: center;
}

.bar {
  display: grid;
  grid-template-columns: repeat(8, 1fr);
  gap: 3px;
  margin-top: 3px;
}

.bar span {
  display: grid;
  place-items: center;
  aspect-ratio: 1;
  border-radius: 28%;
  background: var(--violet-tint);
  color: var(--on-violet-tint);
  font-weight: 600;
}

.bar .count-4,
.bar .count-8 {
  border-radius: 50%;
}

.bar.teal span {
  background: var(--teal-tint);
  color: var(--on-teal-tint);
}

.bar .current {
  background: #6a3dd6;
  color: #fff;
  font-weight: 900;
}

footer {
  margin-top: 1.5rem;
  font-size: 0.875rem;
}

footer a {
  display: inline-block;
  margin-right: 1rem;
  line-height: 44px;
}
