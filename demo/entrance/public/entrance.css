* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: 16px;
  background: linear-gradient(135deg, #5469d4, #8b5cf6);
  color: #5b6472;
  font:
    14px/1.45 system-ui,
    sans-serif;
}
main {
  display: grid;
  gap: 8px;
  width: 100%;
  max-width: 400px;
  padding: 24px;
  border-radius: 24px;
  background: white;
}
h1,
b {
  color: #1f2937;
}
h1 {
  font-size: 22px;
}
h1 + p {
  margin-bottom: 8px;
}
b {
  display: block;
  font-size: 16px;
  font-weight: 600;
}
button {
  padding: 10px 16px;
  border: 1px solid #cbd2dc;
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  cursor: pointer;
}
button:is(:hover, :active, :focus-visible) {
  border-color: #5469d4;
  background: #e8ebfa;
}
[role='alert'] {
  color: #991b1b;
}
