@font-face {
  font-family: Fraunces;
  font-weight: 600;
  font-display: swap;
  src: url('Fraunces-SemiBold.ttf');
}

@font-face {
  font-family: Nunito;
  font-weight: 500;
  font-display: swap;
  src: url('Nunito-Medium.ttf');
}

@font-face {
  font-family: Nunito;
  font-weight: 700;
  font-display: swap;
  src: url('Nunito-Bold.ttf');
}

:root {
  --background: #f6f4fc;
  --surface: #fff;
  --text: #1f1b3a;
  --secondary-text: #5e5a78;
  --primary: #4f3fd0;
  --on-primary: #fff;
  --primary-tint: #e9e5ff;
  --arch: #f6f4fc;
  --column: #c9c0fb;
  --column-top: #ab9ff3;
  --desk: #c98a4f;
  --desk-top: #e0a76d;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #14112a;
    --surface: #211d3f;
    --text: #f3f1fc;
    --secondary-text: #b3aed1;
    --primary: #a99eff;
    --on-primary: #1a1440;
    --primary-tint: #3b3378;
    --arch: #5d53ab;
    --column: #6c61c4;
    --column-top: #8a7fe0;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 430px;
  margin: 0 auto;
  padding: 20px 20px 32px;
  background: var(--background);
  color: var(--text);
  font:
    500 1rem/1.5 Nunito,
    system-ui,
    sans-serif;
  text-align: center;
  text-wrap: balance;
}

.brand,
h1,
h2,
.code {
  font-family: Fraunces, Georgia, serif;
  font-weight: 600;
}

.brand {
  margin-bottom: 16px;
  font-size: 1.5rem;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.25;
  overflow-wrap: anywhere;
}

h2 {
  font-size: 1.25rem;
}

.card {
  overflow: hidden;
  border-radius: 28px;
  background: var(--surface);
  box-shadow: 0 1px 3px rgb(31 27 58 / 8%);
}

.scene {
  position: relative;
  height: 212px;
  border-bottom: 10px solid var(--desk);
  background:
    linear-gradient(var(--desk-top) 0 0) bottom / 100% 4px no-repeat,
    var(--primary-tint);
}

.scene::before,
.scene::after {
  position: absolute;
  bottom: 4px;
  width: 24px;
  height: 124px;
  border-top: 10px solid var(--column-top);
  border-radius: 6px 6px 0 0;
  background: var(--column);
  content: '';
}

.scene::before {
  left: 5%;
}

.scene::after {
  right: 5%;
}

.scene svg {
  position: absolute;
  bottom: 4px;
  left: 50%;
  overflow: visible;
  width: max(62%, 184px);
  height: 184px;
  border-radius: 120px 120px 0 0;
  background: var(--arch);
  translate: -50%;
}

.content {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  padding: 24px 20px;
}

.lead {
  margin-top: -8px;
  color: var(--secondary-text);
}

.code {
  display: flex;
  gap: 6px;
  color: var(--primary);
  font-size: 1.5rem;
}

.code span {
  flex: 1;
  padding: 10px 0;
  border-radius: 14px;
  background: var(--primary-tint);
}

.button {
  display: block;
  padding: 16px 12px;
  border-radius: 20px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  text-decoration: none;
}

.button.secondary {
  background: var(--primary-tint);
  color: var(--primary);
}

.button:active {
  transform: scale(0.97);
}

.button:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: 2px;
}

.hint {
  color: var(--secondary-text);
  font-size: 0.875rem;
}

.about {
  display: grid;
  gap: 16px;
  margin: 24px 0;
}

.steps {
  display: grid;
  gap: 8px;
  justify-self: center;
  padding: 0;
  font-weight: 700;
  text-align: start;
  counter-reset: step;
}

.steps li {
  display: flex;
  gap: 12px;
  align-items: center;
}

.steps li::before {
  flex: 0 0 2rem;
  border-radius: 10px;
  background: var(--primary-tint);
  color: var(--primary);
  line-height: 2rem;
  text-align: center;
  content: counter(step);
  counter-increment: step;
}

.stores {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.stores .button {
  flex: 1 1 10rem;
}

footer {
  color: var(--secondary-text);
  font-size: 0.75rem;
}
