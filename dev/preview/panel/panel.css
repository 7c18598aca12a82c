body {
  margin: 0;
  background: #3b3d42;
  color: #fff;
  color-scheme: dark;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

main {
  display: flex;
  justify-content: safe center;
  gap: 20px;
  padding: 20px;
}

iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 56px);
  border: 8px solid #111;
  border-radius: 32px;
}

aside {
  flex: 0 0 370px;
  max-height: calc(100vh - 40px);
  overflow-y: auto;
}

section {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 4px 20px;
  margin-bottom: 12px;
  padding: 12px 16px;
  border-radius: 16px;
  background: #1a1a1a;
  overflow-wrap: anywhere;
}

h2,
p {
  grid-column: 1 / -1;
  margin: 4px 0;
}

h2 {
  font-size: 16px;
}

label {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
}

input[type='text'],
select {
  box-sizing: border-box;
  width: 100%;
  height: 24px;
}

a {
  color: #60a5fa;
}
