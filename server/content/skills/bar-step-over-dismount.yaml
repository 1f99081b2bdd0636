name: Step-over dismount
japaneseName: 片足踏み越し下り
japaneseReading: かたあしふみこしおり
taskGroup: forward-hip-circles
position: 5
stage: elementary-5-6
preparatorySkillIds: [bar-leg-cut-turn-dismount, bar-stride-support, bar-support-travel]
explanation: >-
  Begin in front support with one hand turned round into undergrip. Lean on that hand and lift the
  opposite foot onto the bar, just outside your other hand. Now push down through the foot, as if
  you were climbing a stile, and let go with the hand beside it. Your hips rise and leave a gap
  for your hanging leg. Tuck it through, turn towards your holding hand and drop down side-on to
  the bar.
keyPoints:
  - text: Start with one hand in undergrip.
    keyframe: mixed grip
  - text: Place your sole on the bar beside the other hand.
    keyframe: foot on bar
  - text: Push on that foot and let go with the hand next to it.
    keyframe: push up
  - text: Tuck your hanging leg across the bar.
    keyframe: leg across
  - text: Keep your undergrip and land softly beside the bar.
    keyframe: land
feelCues: [Like climbing a stile, 'Foot, push, through', Hips up high]
commonMistakes:
  - symptom: Your second leg bumps the bar.
    correction: Press harder on the standing foot, and wait for your hips to rise before you tuck through.
    remedialSkillId: bar-stride-support
  - symptom: You topple forward and lose hold of the bar.
    correction: Keep your shoulder above the undergrip hand and turn around that arm.
    remedialSkillId: bar-leg-cut-turn-dismount
safetyNote: Socks slide on a bar, so use bare feet or gym shoes. Your coach holds your upper arm until you can cross without tripping.
requiresInstructor: true
quiz:
  - prompt: How do your hands hold the bar at the start?
    options: ['One over, one under', Both of them in undergrip, Crossed over]
    correctIndex: 0
    reason: A mixed grip gets one arm ready for the turn.
  - prompt: Which part of you steps on the bar?
    options: [The front of your shin, The sole of your foot, Your knee]
    correctIndex: 1
    reason: You can push firmly through your sole without slipping.
  - prompt: Which hand lets go?
    options: [The undergrip hand, The one next to your foot, Both at once]
    correctIndex: 1
    reason: Lifting that hand lets your body rise and turn.
  - prompt: What makes room for your second leg?
    options: [High hips, A bent holding arm, Leaning back]
    correctIndex: 0
    reason: The higher you push, the bigger the gap above the bar.
  - prompt: How do you stand when you land?
    options: [Facing away with both hands free, On one leg, 'Side-on, holding the bar']
    correctIndex: 2
    reason: One hand on the bar keeps the landing steady.
