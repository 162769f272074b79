const ENGLISH = {
  names: {
    customer: 'Mariam Adel',
    secondCustomer: 'Salma Tarek',
    driver: 'Ahmed Hassan',
    secondDriver: 'Karim Fathy',
    thirdDriver: 'Mostafa Gamal',
    agent: 'Nour Hassan',
  },
  note: 'Third floor, flat 12',
  items: ['2 litres of milk', 'Baladi bread', '1 kg of tomatoes'],
  customerMessage: 'Please call me when you arrive',
  driverMessage: 'On my way, five minutes',
  ticketSubject: 'My parcel arrived late',
  ticketText: 'The captain arrived 40 minutes after the promised time.',
  agentReply: 'Sorry about the delay. We are checking it with the captain.',
};

const ARABIC: typeof ENGLISH = {
  names: {
    customer: 'مريم عادل',
    secondCustomer: 'سلمى طارق',
    driver: 'أحمد حسن',
    secondDriver: 'كريم فتحي',
    thirdDriver: 'مصطفى جمال',
    agent: 'نور حسن',
  },
  note: 'الدور التالت، شقة 12',
  items: ['2 لتر لبن', 'عيش بلدي', 'كيلو طماطم'],
  customerMessage: 'كلمني لما توصل لو سمحت',
  driverMessage: 'في الطريق، خمس دقايق',
  ticketSubject: 'الطرد وصل متأخر',
  ticketText: 'الكابتن وصل بعد الميعاد بـ 40 دقيقة.',
  agentReply: 'آسفين على التأخير. بنراجع الموضوع مع الكابتن.',
};

export const SAMPLE_TEXT = {en: ENGLISH, ar: ARABIC};
