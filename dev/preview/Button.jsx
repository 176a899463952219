export function Button({ label, isPrimary = false, ...buttonProps }) {
  return (
    <button type="button" className={isPrimary ? 'button primary' : 'button'} {...buttonProps}>
      {label}
    </button>
  );
}
