.picker {
  --row-height: 44px;
  display: flex;
  flex: 1;
  flex-direction: column;
  background: rgb(0 0 0 / 45%);
  color: var(--onSurface);
}

.picker-backdrop {
  flex: 1;
}

.picker-sheet {
  padding: 24px 20px 34px;
  border-radius: 20px 20px 0 0;
  background: var(--surface);

  h2 {
    margin: 0;
    font-size: 18px;
    text-align: center;
  }

  @media (prefers-reduced-motion: no-preference) {
    animation: picker-slide-in 220ms ease-out;
  }
}

@keyframes picker-slide-in {
  from {
    translate: 0 100%;
  }
}

.picker-wheels {
  position: relative;
  display: flex;
  justify-content: center;
  margin: 12px 0 16px;

  &::before {
    content: '';
    position: absolute;
    inset: calc(2 * var(--row-height)) 0;
    border-radius: 12px;
    background: var(--primaryContainer);
  }
}

.picker-wheel {
  height: var(--row-height);
  padding: calc(2 * var(--row-height)) 0;
  outline: none;
  overflow-y: scroll;
  scroll-snap-type: y mandatory;
  mask-image: linear-gradient(transparent, black 35% 65%, transparent);

  [role='option'] {
    padding: 0 18px;
    font-size: 21px;
    line-height: var(--row-height);
    text-align: center;
    scroll-snap-align: center;
    cursor: pointer;
    user-select: none;
  }

  [aria-selected='true'] {
    color: var(--primary);
    font-weight: 700;
  }

  &:focus-visible [aria-selected='true'] {
    text-decoration: underline;
  }
}

.picker-actions {
  display: flex;
  gap: 12px;

  button {
    flex: 1;
    height: 52px;
    border: 0;
    border-radius: 12px;
    background: var(--primaryContainer);
    color: var(--primary);
    font: 600 16px Roboto;
    cursor: pointer;

    &:last-child {
      background: var(--primary);
      color: var(--onPrimary);
    }

    &:active {
      opacity: 0.8;
    }
  }
}
