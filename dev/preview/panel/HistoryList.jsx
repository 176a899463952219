/** Lists chronologically ordered items, newest first. */
export function HistoryList({ items, emptyText, renderItem }) {
  if (items.length === 0) {
    return <p className="detail">{emptyText}</p>;
  }
  return <ul>{items.map((item, index) => <li key={index}>{renderItem(item)}</li>).reverse()}</ul>;
}
