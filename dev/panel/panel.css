.preview-page {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 3vw;
  height: 100%;
  padding: 0 2vw;
  background: var(--background);
  color: var(--onSurface);
}

.phone {
  padding: 10px;
  border-radius: 52px;
  background: black;
  box-shadow:
    0 0 0 2px var(--outline),
    0 24px 60px rgb(0 0 0 / 25%);

  iframe {
    display: block;
    border: 0;
    border-radius: 42px;
    background: var(--background);
  }
}

.panel {
  box-sizing: border-box;
  flex: 0 1 772px;
  max-height: 100%;
  padding: 20px 0 8px;
  overflow-y: auto;
  scrollbar-width: thin;
  font-size: 13px;

  h1,
  h2,
  p,
  pre {
    margin: 0;
  }

  h1 {
    color: var(--primary);
    font-size: 24px;
  }

  h2 {
    font-size: 15px;
  }

  p,
  pre,
  time,
  .field > span {
    color: var(--onSurfaceVariant);
    font-weight: 400;
    line-height: 1.4;
  }

  section {
    display: grid;
    gap: 10px;
    margin-bottom: 12px;
    padding: 14px 16px 16px;
    border-radius: 16px;
    background: var(--surface);
    break-inside: avoid;
  }

  button,
  input[type='date'] {
    min-height: 34px;
    padding: 0 8px;
    border: 1px solid var(--outlineVariant);
    border-radius: 10px;
    background: none;
    color: var(--primary);
    font: 500 13px Roboto;
    white-space: nowrap;
  }

  button {
    display: flex;
    flex: auto;
    align-items: center;
    justify-content: center;
    gap: 8px;
    cursor: pointer;

    &:hover {
      background: var(--primaryContainer);
    }

    &:active {
      opacity: 0.8;
    }

    &.primary {
      border: 0;
      background: var(--primary);
      color: var(--onPrimary);
    }

    &.reminder {
      justify-content: space-between;
    }

    &.capitalized {
      text-transform: capitalize;
    }

    img {
      width: 24px;
      height: 24px;
      border-radius: 6px;
      object-fit: cover;
    }
  }

  .field {
    display: grid;
    gap: 4px;
  }

  .row {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }

  .checkboxes {
    display: grid;
    grid-template-columns: repeat(3, auto);
    gap: 6px;
    accent-color: var(--primary);

    label {
      display: flex;
      align-items: center;
      gap: 4px;
    }
  }
}

.panel-sections {
  margin-top: 14px;
  columns: 350px;
  column-gap: 12px;
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 10px;
  background: var(--background);

  label {
    position: relative;
    flex: auto;
    padding: 6px;
    border-radius: 8px;
    font-weight: 500;
    text-align: center;

    &:has(:checked) {
      background: var(--primary);
      color: var(--onPrimary);
    }

    &:has(:focus-visible) {
      outline: 2px solid var(--onSurface);
    }
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    opacity: 0;
    cursor: pointer;
  }
}
