export default /* sql */ ``
