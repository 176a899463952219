export function Section({ title, children }) {
  return (
    <section aria-label={title}>
      <h2 className="title">{title}</h2>
      {children}
    </section>
  );
}
