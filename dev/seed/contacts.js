// The list lengths are coprime, so 31 × 29 consecutive indexes give distinct names.
const FIRST_NAMES = `Rajesh Priya Amit Kavita Suresh Neha Farhan Deepa Manoj Pooja Harpreet Lakshmi
  Nitin Ayesha Sanjay Rutuja Joseph Swati Ganesh Shalini Arjun Madhuri Prakash Tanvi Rohan Sunita
  Karthik Zoya Mahesh Aditi Yash`.split(/\s+/);
const LAST_NAMES =
  `Kulkarni Sharma Pawar Iyer Gupta Khan Jadhav Mehta Reddy Shinde Singh Menon Bhosale
  Agarwal Fernandes Chavan Shah Gokhale Rao Kapoor Sawant Jain Pillai Gaikwad Banerjee Naik Thakur
  Kamat Desai`.split(/\s+/);

const FIRST_PHONE_NUMBER = 9800020417;
const PHONE_NUMBER_STEP = 373;

export function buildContact(index) {
  const firstName = FIRST_NAMES[index % FIRST_NAMES.length];
  const lastName = LAST_NAMES[index % LAST_NAMES.length];
  return {
    name: `${firstName} ${lastName}`,
    phone: `+91${FIRST_PHONE_NUMBER + index * PHONE_NUMBER_STEP}`,
    email: `${firstName}.${lastName}@example.com`.toLowerCase(),
  };
}
