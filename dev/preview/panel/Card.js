export function Card({ title, hint, children }) {
  return (
    <section className="card" aria-label={title}>
      <div>
        <h2>{title}</h2>
        {hint && <small>{hint}</small>}
      </div>
      {children}
    </section>
  );
}
